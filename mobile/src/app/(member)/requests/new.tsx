import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { NewRequest } from '@/components/requests/form/NewRequest';
import { newId } from '@/device/ids';
import { routeOfForm } from '@/utils/routes';

const UUID = /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export default function NewRequestScreen() {
  const params = useLocalSearchParams<{ draft?: string; type?: string; prior?: string; repeat?: string }>();
  const [freshId] = useState(newId);
  // The draft's id stands in the address, so that a reload returns to it.
  if (!params.draft || !UUID.test(params.draft)) {
    return <Redirect href={routeOfForm({ ...params, draft: freshId })} />;
  }
  const type = params.type === 'prior' ? 'prior' : 'refund';
  return (
    <NewRequest
      key={params.draft}
      id={params.draft}
      type={type}
      priorId={params.prior}
      repeatedId={params.repeat}
    />
  );
}
