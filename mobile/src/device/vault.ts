/** Where payout data rests. On a phone, that is the keychain. */
export { secrets as vault } from './secrets';
