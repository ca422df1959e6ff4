import { pino, type DestinationStream, type Logger } from 'pino';

// A database error also carries its SQL and parameters, which must stay out of the log.
function describeError({ name, message, stack }: Error): object {
  return { name, message, stack };
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
