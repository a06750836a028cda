import '@/utils/withoutEval';
import '@/theme/global.css';
import { LANGUAGE_TAGS } from '@dental/domain/text/language';
import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';
import { router } from '@/app/routes';
import { LANGUAGE } from '@/locales/language';
import { guardAgainstDoublePresses } from '@/services/doublePress';
import { serverData } from '@/services/serverData';

document.documentElement.lang = LANGUAGE_TAGS[LANGUAGE];
guardAgainstDoublePresses();

createRoot(document.getElementById('root')!).render(
  <QueryClientProvider client={serverData}>
    <RouterProvider router={router} />
  </QueryClientProvider>,
);
