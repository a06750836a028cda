import type { FastifySchemaCompiler, FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';

/** Compiles on first use: at boot it would cost more than most routes ever gain. */
function lazyParser(schema: z.ZodType) {
  let compiled: z.ZodType | undefined;
  return (data: unknown) => (compiled ??= z.compile(schema)).safeParse(data);
}

export const checkInput: FastifySchemaCompiler<z.ZodType> = ({ schema }) => {
  const parse = lazyParser(schema);
  return (data) => {
    const result = parse(data);
    return result.success ? { value: result.data } : { error: result.error };
  };
};

/** Also drops whatever the schema does not name, so a new column never leaks by itself. */
export const checkOutput: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  const parse = lazyParser(schema);
  return (data) => {
    const result = parse(data);
    if (!result.success) throw new Error('An answer does not fit its schema', { cause: result.error });
    return JSON.stringify(result.data);
  };
};
