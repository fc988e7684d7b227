import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

/**
 * Keeps the error's type and stack trace, the release, and the models of device and system. Any other field can quote
 * the user's content, so the event is rebuilt from these alone.
 */
export function redactErrorEvent(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta } = event;
  const { device, os } = event.contexts ?? {};
  return {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    contexts: { device: { model: device?.model }, os: { name: os?.name, version: os?.version } },
    exception: { values: event.exception?.values?.map(redactException) },
  };
}

function redactException({ type, stacktrace, mechanism }: Exception): Exception {
  return {
    type,
    stacktrace: stacktrace && { frames: stacktrace.frames?.filter(isBytecodeFrame) },
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  };
}

/** Sentry also parses the later lines of an error's message as frames. A real frame is at an offset in line 1. */
function isBytecodeFrame({ lineno, colno }: StackFrame): boolean {
  return lineno === 1 && colno !== undefined;
}
