import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import ChatRoute from '@/app/(member)/chat';
import { socket } from '@/services/socket';
import { setSession } from '@/stores/session';
import { mergeThread } from '@/utils/thread';
import { onePage, openScreens } from './support/memberScreens';

// A socket whose agent echoes every message.
jest.mock('@/services/socket', () => {
  const echoing = new (jest.requireActual('node:events'))();
  async function emitWithAck(_event, { id, text }) {
    const message = { id, text, sender: 'member', sentAt: new Date().toISOString() };
    echoing.emit('message:new', message);
    echoing.emit('message:new', { ...message, id: `echo-${id}`, sender: 'agent', text: `Eco: ${text}` });
    return { message };
  }
  const emit = echoing.emit.bind(echoing);
  return {
    socket: Object.assign(echoing, {
      timeout: () => ({ emitWithAck }),
      emit: (event, body = {}) => emit(event, body),
    }),
  };
});
jest.mock('expo-image-picker', () => ({ requestCameraPermissionsAsync: async () => ({ granted: false }) }));

const sendButton = () => screen.getByRole('button', { name: 'Send' });

async function openChat() {
  socket.connected = true;
  openScreens({ chat: ChatRoute, contact: () => null }, () => onePage());
  await screen.findByText('How can we help?');
}

beforeEach(() => setSession({ status: 'signedOut' }));

test('a sent message shows once, under it the reply', async () => {
  await openChat();
  expect(sendButton()).toBeDisabled();
  fireEvent.changeText(screen.getByLabelText('Message'), 'Oi');
  fireEvent.press(sendButton());
  await screen.findByText('Eco: Oi');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  expect(screen.getAllByText(/Oi$/).map(({ props }) => props.children)).toEqual(['Eco: Oi', 'Oi']);
});

test('typed text outlasts a lost connection and the screen, but not the sign-in', async () => {
  await openChat();
  fireEvent.changeText(screen.getByLabelText('Message'), 'Oi');
  socket.connected = false;
  act(() => void socket.emit('disconnect'));
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(sendButton()).toBeDisabled();

  act(() => router.replace('/contact'));
  expect(screen.queryByLabelText('Message')).toBeNull();
  act(() => router.replace('/chat'));
  await screen.findByText('How can we help?');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Oi');
  act(() => setSession({ status: 'signedOut' }));
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('a denied camera offers the file picker', async () => {
  await openChat();
  fireEvent.press(screen.getByRole('button', { name: 'Attach a file' }));
  fireEvent.press(screen.getByRole('button', { name: 'Camera' }));
  expect(await screen.findByText(/^No access to the camera/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Files' })).toBeEnabled();
});

test('a message from before the loaded pages is held back, so no gap is hidden', () => {
  const at = (minute) => ({ id: minute, sentAt: `2027-01-06T10:0${minute}:00.000Z` });
  expect(mergeThread([at(6), at(5)], [at(7), at(6), at(1)], true)).toEqual([at(7), at(6), at(5)]);
});
