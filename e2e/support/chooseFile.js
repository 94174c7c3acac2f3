/** Presses the button `buttonName` and answers the file chooser that it opens. */
async function chooseFile(app, buttonName, { name, bytes }) {
  const [fileChooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.pressButton(buttonName)]);
  await fileChooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });
}

module.exports = { chooseFile };
