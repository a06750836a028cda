import { procedureOf, takesTooth } from '../procedures/catalogue';

/** A procedure and, where it applies, a tooth. */
export type Line = { procedureCode: string; tooth: number | null };

/** An insurer's own code is taken at the member's word. */
export const isPerTooth = (code: string) => !procedureOf(code) || takesTooth(code);

/** The lines that a list of procedures and a list of teeth mean. No tooth is guessed where they can be read two ways. */
export function linesOf(procedureCodes: string[], teeth: number[]): Line[] {
  const line = (procedureCode: string, tooth?: number) => ({ procedureCode, tooth: tooth ?? null });
  if (procedureCodes.length === teeth.length) return procedureCodes.map((code, at) => line(code, teeth[at]));

  const perTooth = procedureCodes.filter(isPerTooth);
  const [first] = perTooth;
  const isOneProcedure = first !== undefined && perTooth.every((code) => code === first);
  const unpaired = isOneProcedure || perTooth.length === teeth.length ? [...teeth] : null;
  const nextTooth = () => (unpaired ? unpaired.shift() : teeth.length === 1 ? teeth[0] : undefined);
  const lines = procedureCodes.map((code) => line(code, isPerTooth(code) ? nextTooth() : undefined));
  return first && unpaired ? [...lines, ...unpaired.map((tooth) => line(first, tooth))] : lines;
}
