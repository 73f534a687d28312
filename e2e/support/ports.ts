/** E2E_PORT moves every port, so that several checkouts can run their tests at once. */
export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 5180);

/** Read by the server runner and by the preview's proxy. */
export const SERVER_PORT_VARIABLES = {
  SNUGPOINT_API_PORT: String(PREVIEW_PORT + 1),
  SNUGPOINT_SMTP_PORT: String(PREVIEW_PORT + 2),
  SNUGPOINT_MAIL_PORT: String(PREVIEW_PORT + 3),
};
