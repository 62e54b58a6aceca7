import { createDirectCall } from './directCall';
import { createLocalCall } from './localCall';
import { rtc } from './rtc';
import type { CallService } from './service';

export function createCallService(hasCamera: boolean): CallService {
  return rtc.isPresent() ? createDirectCall(hasCamera) : createLocalCall(hasCamera);
}
