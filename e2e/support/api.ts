import { API_PORT } from './ports';

export const API_URL = `http://127.0.0.1:${API_PORT}`;

export async function readLatestMail(email: string) {
  const response = await fetch(`${API_URL}/dev/mail?${new URLSearchParams({ to: email })}`);
  return response.json();
}
