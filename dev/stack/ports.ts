export type StackPorts = {
  api: number;
  smtp: number;
  inbox: number;
  pushRelay: number;
  preview: number;
};

export const DEV_PORTS: StackPorts = {
  api: 8080,
  smtp: 1025,
  inbox: 1080,
  pushRelay: 8088,
  preview: 8082,
};

export const PHONE_METRO_PORT = 8081;

export function getLocalUrl(port: number): string {
  return `http://localhost:${port}`;
}
