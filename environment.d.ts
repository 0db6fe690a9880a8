declare namespace NodeJS {
  interface ProcessEnv {
    CHROMIUM_PATH?: string;
    PATH?: string;
    PREVIEW_URL?: string;
    VIDEO_BASE_URL?: string;
  }
}
