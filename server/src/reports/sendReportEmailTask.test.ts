import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { Report } from '../../../common/records/report';
import { sendTestReport } from '../../../tests/support/server/reportRequests';
import { setUpTestServer } from '../../../tests/support/server/setUpTestServer';
import { waitUntil } from '../../../tests/support/server/waitUntil';
import { createCompany } from '../companies/companies';
import { rowKeySchema } from '../records/recordLookups';
import { requireReport } from './reportQueries';
import { sendReportEmailTask } from './sendReportEmailTask';

const server = setUpTestServer();

afterEach(() => server.smtpServer.setAvailable(true));

async function sendEmailReport({
  companyName = 'Northside Air',
  senderName = 'Sam Rivera',
  text = 'Text',
  recipient = `${randomUUID()}@home.example`,
} = {}) {
  const companyId = await createCompany(server.database, companyName);
  const { token } = await server.addMember({ companyId, name: senderName });
  return { token, recipient, report: await sendTestReport(server, token, { recipient, text }) };
}

async function getDeliveryState(report: Report) {
  return (await requireReport(server.database, rowKeySchema.parse(report))).deliveryState;
}

function runTask(report: Report, { isLast = false, mailer = server.dependencies.mailer } = {}) {
  return sendReportEmailTask.run(rowKeySchema.parse(report), { ...server.dependencies, mailer }, { isLast });
}

it("emails the link in the company's name", async () => {
  const { recipient, report } = await sendEmailReport({ companyName: 'Northside Air' });

  expect(await server.takeEmail(recipient)).toMatchObject({
    subject: 'Your service report from Northside Air',
    text: expect.stringContaining(report.link),
    html: expect.stringContaining(`href="${report.link}"`),
  });
});

it('keeps markup in a name as text', async () => {
  const { recipient } = await sendEmailReport({ companyName: '<script>a', senderName: '<script>b' });

  const { html } = await server.takeEmail(recipient);

  expect(html).toContain('&lt;script&gt;b from &lt;script&gt;a');
  expect(html).not.toContain('<script');
});

it("relays none of the request's text", async () => {
  const { recipient } = await sendEmailReport({ text: 'Advertisement' });

  expect(JSON.stringify(await server.takeEmail(recipient))).not.toContain('Advertisement');
});

it('delivers after the SMTP server recovers', async () => {
  server.smtpServer.setAvailable(false);
  const { recipient, report } = await sendEmailReport();
  const failedJobs = sql`select from graphile_worker.jobs where last_error is not null`;
  await waitUntil(async () => (await server.database.execute(failedJobs)).rowCount);
  expect(await getDeliveryState(report)).toBe('queued');

  server.smtpServer.setAvailable(true);

  await waitUntil(async () => (await getDeliveryState(report)) === 'sent');
  expect((await server.takeEmail(recipient)).text).toContain(report.link);
});

it('sends no second email when the task runs again', async () => {
  const { recipient, report } = await sendEmailReport();
  await waitUntil(async () => (await getDeliveryState(report)) === 'sent');

  await runTask(report);

  expect(server.smtpServer.emails.filter(({ to }) => to === recipient)).toHaveLength(1);
});

it('records a failure after the last attempt', async () => {
  server.smtpServer.setAvailable(false);
  const { report } = await sendEmailReport();

  await expect(runTask(report, { isLast: true })).rejects.toThrow('The SMTP server refused');

  expect(await getDeliveryState(report)).toBe('failed');
});

it('records a failure at once when the SMTP server rejects the recipient', async () => {
  const recipient = 'unknown@home.example';
  server.smtpServer.rejectRecipient(recipient, 550);
  const { report } = await sendEmailReport({ recipient });

  await runTask(report);

  expect(await getDeliveryState(report)).toBe('failed');
});

it("omits the recipient's address from the error that is logged", async () => {
  const recipient = 'greylisted@home.example';
  server.smtpServer.rejectRecipient(recipient, 450);
  const { report } = await sendEmailReport({ recipient });

  await expect(runTask(report)).rejects.toThrow(/^The SMTP server refused RCPT TO with the code 450$/);
});

it('does not email a link that was revoked while it was queued', async () => {
  server.smtpServer.setAvailable(false);
  const { token, report } = await sendEmailReport();
  await server.request(`POST /reports/${report.id}/revoke`, { token });
  const mailer = { sendEmail: jest.fn() };

  await runTask(report, { mailer });

  expect(mailer.sendEmail).not.toHaveBeenCalled();
});
