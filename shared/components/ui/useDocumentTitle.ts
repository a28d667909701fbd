/** Only the web has a document to name. */
export function useDocumentTitle(_title: string) {}
