export { type Endpoint, ModelError, type ModelFailure } from './clients/endpoint';
export * from './clients/photoVerifier';
export * from './clients/transcriber';
export * from './firstToUnderstand';
