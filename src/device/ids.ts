export { randomUUID as createRequestId } from 'expo-crypto';
