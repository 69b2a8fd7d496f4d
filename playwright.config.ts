import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/lib/programs.js';

export default defineConfig({
  testDir: 'e2e',
  // Timeouts only catch hangs; a busy machine must never fail a test.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: process.env.CI ? 2 : 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    // Far from Korea, so that a date taken from the device's zone shows up as the wrong day.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Playwright itself turns off Chromium's background networking, updates and sync.
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
});
