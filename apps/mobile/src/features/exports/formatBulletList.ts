export function formatBulletList(lines: string[]): string {
  return lines.map((line) => `• ${line}`).join('\n');
}
