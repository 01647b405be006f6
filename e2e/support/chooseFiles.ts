/** Presses the button that opens a picker, and picks one file per entry of `contentByFileName`. */
export async function chooseFiles(phone, buttonName, contentByFileName) {
  const fileChooser = phone.waitForEvent('filechooser');
  await phone.getByRole('button', { name: buttonName }).click();
  const files = Object.entries(contentByFileName).map(([name, content]) => ({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  }));
  await (await fileChooser).setFiles(files);
}
