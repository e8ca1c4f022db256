import * as v from 'valibot';

/** One schema for each field of `T`, so that a new field is a type error until it has a schema. */
export type SchemaEntries<T> = {
  [Key in keyof Required<T>]: v.GenericSchema<T[Key]>;
};

export const nullableNumberSchema = v.nullable(v.number());
export const nullableStringSchema = v.nullable(v.string());
