// Metro compiles the stylesheet; Jest has nothing to do with it.
export {};
