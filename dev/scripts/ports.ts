export const DEV_PORTS = {
  backend: 8080,
  metro: 8081,
  preview: 8082,
  identity: 8083,
  fmsControl: 8084,
  mailbox: 8085,
};
