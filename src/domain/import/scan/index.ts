export { parseRecognizedPages } from './parseRecognizedPages';
