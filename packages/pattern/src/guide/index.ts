export * from './guideEntries';
export * from './guideIds';
export type * from './motion';
export {
  getSceneSeconds,
  type MotionSchedule,
  type ScheduledMotion,
  scheduleMotions,
  type StepTimes,
} from './scheduleMotions';
export { getVideoScript } from './videoScripts';
