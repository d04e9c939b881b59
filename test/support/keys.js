const { expect } = require('@playwright/test')

/** On the Keys screen, saves an ai-server's address and key for 'Speech', 'Timing' or 'Writer'. */
async function saveKey (page, title, { address, key }) {
  const section = page.getByRole('button', { name: `${title} service` })
  if (await section.getAttribute('aria-expanded') !== 'true') await section.click()
  await page.getByLabel(`${title} address`, { exact: true }).fill(address)
  await page.getByLabel(`${title} key`, { exact: true }).fill(key)
  await page.getByRole('button', { name: `Save ${title.toLowerCase()} key` }).click()
  await expect(page.getByText('Saved', { exact: true })).toBeVisible()
}

module.exports = { saveKey }
