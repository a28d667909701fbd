/** A phone's camera reads QR codes by itself. */
export async function prepareDecoder() {}
