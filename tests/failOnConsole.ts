/** Fails a test that logs an error or a warning. A test that expects one replaces the method with `jest.spyOn`. */
import { format } from 'node:util';

const unexpectedMessages: string[] = [];

for (const method of ['error', 'warn'] as const) {
  // Throwing here instead would be caught by the code under test.
  console[method] = (...parameters) => {
    unexpectedMessages.push(new Error(`Unexpected console.${method}: ${format(...parameters)}`).stack ?? '');
  };
}

afterEach(() => {
  const messages = unexpectedMessages.splice(0);
  if (messages.length > 0) throw new Error(messages.join('\n\n'));
});
