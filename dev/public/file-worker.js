// Serves the files of dev/stand-ins/files.ts at their URIs, as a phone does for file:// URIs.

const database = settled(indexedDB.open('phone'));

self.addEventListener('install', () => self.skipWaiting());

// A page that has just installed this worker, or was hard-reloaded, asks to be taken over.
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
    const [uri] = event.request.url.split(/[?#]/);
    if (uri.startsWith(`${location.origin}/phone/`)) event.respondWith(serve(uri));
});

async function serve(uri) {
    const nameStart = uri.lastIndexOf('/') + 1;
    const entries = (await database).transaction('entries').objectStore('entries');
    const bytes = await settled(entries.get([uri.slice(0, nameStart), uri.slice(nameStart)]));
    return new Response(bytes, {
        status: bytes ? 200 : 404,
        headers: { 'Content-Type': 'image/jpeg', 'Cache-Control': 'no-store' },
    });
}

function settled(request) {
    return new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
    });
}
