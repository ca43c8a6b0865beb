declare module '*.otf' {
  const asset: number;
  export default asset;
}

// The package types only its root, which imports every icon.
declare module '@lucide/icons/icons/*' {
  const icon: {node: [tag: string, attributes: Record<string, string>][]};
  export default icon;
}
declare module '*.css';
