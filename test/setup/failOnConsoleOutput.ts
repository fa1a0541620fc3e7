import { format } from 'node:util';

let messages: string[] = [];

console.error = console.warn = (...values) => messages.push(format(...values));

afterEach(() => {
  const loggedText = messages.join('\n\n');
  messages = [];
  if (loggedText !== '') {
    throw new Error(`Unexpected console.error or console.warn:\n${loggedText}`);
  }
});
