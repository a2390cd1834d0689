export { type Endpoint, ModelError, type ModelFailure } from './clients/endpoint';
export * from './clients/photoVerifier';
export * from './clients/transcriber';
export * from './firstToUnderstand';
export { grammar, parse } from './grammar/parse';
export * from './model/modelParser';
