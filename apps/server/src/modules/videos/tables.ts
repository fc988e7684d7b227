export interface FilmedVideosTable {
  id: string;
  version: string;
  byte_count: number;
  duration_seconds: number;
  step_start_seconds: number[];
  repeat_start_seconds: number | null;
}

declare module '../../database/Tables' {
  interface Tables {
    filmed_videos: FilmedVideosTable;
  }
}
