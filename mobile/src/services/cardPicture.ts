import { MEDIA_TYPES } from '@dental/domain/rules/attachments';
import type { View } from 'react-native';
import { pictureOf, sharePicture } from '@/device/files/picture';
import { CARD_WORDS } from '@/locales/card';
import { ownFileStore, uriOn } from './files';

/** Needs no network. The file rests among the account's own, which a sign-out removes. */
export async function shareCardPicture(view: View) {
  const name = CARD_WORDS.sharing.fileName;
  const bytes = await pictureOf(view);
  await ownFileStore('viewed').write(name, bytes, MEDIA_TYPES.png);
  await sharePicture(await uriOn('viewed', name), name);
}
