// React Native and browsers define `self`, and shpjs reads it when it loads. Node 20 does not.
Object.assign(globalThis, {self: globalThis});
