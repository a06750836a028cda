import { everydayName } from '@dental/domain/procedures/catalogue';
import { LANGUAGE } from '@/locales/language';

/** The everyday name leads, where there is one, and the plan's own then stands under it. */
export function namesOf(item: { procedureCode: string; name: string }) {
  const everyday = everydayName(item, LANGUAGE);
  return { title: everyday ?? item.name, official: everyday ? item.name : undefined };
}
