import type { RequestType } from '@dental/domain/rules/requestStatus';
import { create } from 'zustand';

/** The hub's open tab. The form sets it too, so that the member returns to the list that holds their request. */
export const useShownRequestType = create<RequestType>(() => 'refund');

export const showRequestsOf = (type: RequestType) => useShownRequestType.setState(type);
