export const capturesSchema: string[] = []
