import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { renderRouter } from 'expo-router/testing-library';
import { server } from '@/api/client';
import { KEYS } from '@/api/keys';
import { MembershipContext, membershipQuery } from '@/hooks/members';
import { serverData } from '@/services/serverData';
import { setSession } from '@/stores/session';
import { ownAnswer } from './answers';
import { holder, membership } from './family';

function SignedIn({ children }) {
  const { data } = useQuery({ ...membershipQuery, enabled: false });
  return <MembershipContext value={data}>{children}</MembershipContext>;
}

/** Opens the first of `routes` for the holder. `answer` plays the server, and its calls can be inspected. */
export function openScreens(routes, answer, { member = {}, initialUrl = `/${Object.keys(routes)[0]}` } = {}) {
  const calls = jest.fn(answer);
  server.defaults.adapter = async (config) => {
    const sent = config.data ? JSON.parse(config.data) : config.params;
    return ownAnswer(config, await calls(config.url, sent));
  };
  serverData.clear();
  setSession({ status: 'signedIn', accountId: holder.id, cpf: holder.cpf, token: 'token' });
  serverData.setQueryData(KEYS.membership, { ...membership, member: { ...membership.member, ...member } });
  const wrapper = ({ children }) => (
    <QueryClientProvider client={serverData}>
      <SignedIn>{children}</SignedIn>
    </QueryClientProvider>
  );
  renderRouter(routes, { initialUrl, wrapper });
  return calls;
}

export const onePage = (...items) => ({ items, nextCursor: null });
