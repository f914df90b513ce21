/** An SMS gateway stand-in that keeps its messages in memory, oldest first. */
export function createSmsInbox(onMessage) {
  const messages = [];

  async function sendSms({ to, text }) {
    const message = { to, text, receivedAt: new Date().toISOString() };
    messages.push(message);
    onMessage?.(message);
  }

  function listMessages(phone) {
    return messages.filter((message) => !phone || message.to === phone);
  }

  function getLatestCode(phone) {
    return listMessages(phone)
      .map((message) => message.text.match(/^\d{6}/)?.[0])
      .findLast(Boolean);
  }

  return { sendSms, listMessages, getLatestCode };
}
