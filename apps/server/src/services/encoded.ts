/** JSON that is already checked against its schema and encoded, and goes out as it is. */
export type Encoded<Value> = Buffer & { readonly encodes: Value };
