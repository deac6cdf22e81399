/** The whole app under a phone preset, talking to a real demo server. */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import WebSocket from 'ws';
import { BUILT_COMMAND, startServer } from '../command';
import type { RunningServer } from '../command';

configure({ asyncUtilTimeout: 30_000 });

/** Call it at the top of a test file. */
export function withDemoServer(): void {
  const DATA_DIR = fs.mkdtempSync(path.join(os.tmpdir(), 'courtmate-phone-'));
  let server: RunningServer;
  beforeAll(async () => {
    server = await startServer({ DATA_DIR }, [BUILT_COMMAND, 'demo']);
    process.env.EXPO_PUBLIC_API_URL = server.origin;
    Object.assign(globalThis, { WebSocket });
    require('@/api/client').http.defaults.adapter = 'http';
    // Answers arrive from a real server whenever they do, not inside act().
    const logError = console.error;
    jest
      .spyOn(console, 'error')
      .mockImplementation((...words) => /act\(/.test(String(words[0])) || logError(...words));
  });
  afterAll(async () => {
    require('@/api/cache').queryClient.clear();
    await server.stop('SIGKILL');
    fs.rmSync(DATA_DIR, { recursive: true, force: true });
  });
}

export async function openPhoneApp(location = '/'): Promise<void> {
  render(<ExpoRoot context={getMockContext('./app')} location={location} />);
  await screen.findAllByRole('heading');
}

export async function tap(role: string, name: string | RegExp): Promise<void> {
  const [control] = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export async function type(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
