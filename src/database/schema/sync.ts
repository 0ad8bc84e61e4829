export const syncSchema: string[] = []
