@tailwind base;
@tailwind components;
@tailwind utilities;

:focus-visible {
  outline: 2px solid rgb(var(--brand));
  outline-offset: 2px;
}
