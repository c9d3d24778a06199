declare module 'premierepro' {
  const premiere: import('./host/UxpModules.ts').UxpModules['premiere'];
  export default premiere;
}

declare module 'uxp' {
  const uxp: import('./host/UxpModules.ts').UxpModules['uxp'];
  export default uxp;
}

declare module 'fs' {
  const fs: import('./host/UxpModules.ts').UxpModules['fs'];
  export default fs;
}
