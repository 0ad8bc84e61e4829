const splashElement = document.getElementById('splash') as HTMLElement

export async function hideSplash(): Promise<void> {
  splashElement.hidden = true
}

export function showSplash(message: string): void {
  splashElement.textContent = message
  splashElement.hidden = false
}
