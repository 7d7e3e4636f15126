export type ParseError =
  | 'amountMissing'
  | 'amountInvalid'
  | 'amountOutOfRange'
  | 'dateMissing'
  | 'dateInvalid'
  | 'dateNonexistent'
  | 'payeeMissing'
  | 'payeeTooLong';

/**
 * `value` equals the result of the server's parser; fixtures/parser-cases.json keeps them equal.
 * `error` is the cause that the form shows.
 */
export type ParseResult<Value> =
  { value: Value; error?: undefined } | { value: null; error: ParseError };
