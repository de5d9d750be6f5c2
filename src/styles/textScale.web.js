// A browser applies the user's text size only to relative units.
export const fontSize = (points) => `${points / 16}rem`;

export const textWidth = fontSize;
