import { create } from 'zustand';

/** Whose card, coverage and history are shown. Null stands for the member who signed in. */
export const useChosenBeneficiaryId = create<string | null>(() => null);

export const chooseBeneficiary = (id: string | null) => useChosenBeneficiaryId.setState(id);
