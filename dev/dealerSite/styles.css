/* A look of the dealer's own, so that it is plain where the page ends and the widget begins. */
* {
  box-sizing: border-box;
  margin: 0;
}

body {
  padding-block-end: 120px;
  background: #faf6ee;
  color: #14303a;
  font:
    17px/1.6 system-ui,
    sans-serif;
}

a {
  color: inherit;
}

aside {
  padding: 8px 20px;
  background: #14303a;
  color: #faf6ee;
  font-size: 14px;
  text-align: center;
}

header,
main {
  max-width: 1160px;
  margin-inline: auto;
  padding-inline: 20px;
}

header,
nav {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 28px;
}

header {
  padding-block: 20px;
}

header strong {
  font:
    22px Georgia,
    serif;
  letter-spacing: 0.18em;
  text-transform: uppercase;
}

nav a {
  padding-block: 10px;
  font-size: 15px;
  text-decoration: none;
}

h1,
h2,
h3 {
  font-family: Georgia, serif;
  font-weight: 400;
}

h1 {
  font-size: clamp(38px, 5vw, 62px);
  line-height: 1.15;
}

h2 {
  margin-block: 64px 20px;
  font-size: 32px;
}

h3 {
  font-size: 22px;
}

main p {
  color: #4a5f66;
}

.hero,
ul {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(300px, 100%), 1fr));
  gap: 32px;
  padding: 0;
  list-style: none;
}

.hero {
  align-items: center;
}

.hero p {
  max-width: 440px;
  margin-block: 20px 28px;
}

.action {
  display: inline-block;
  padding: 12px 28px;
  background: #14303a;
  color: #faf6ee;
  text-decoration: none;
}

svg {
  display: block;
}

.scene {
  position: relative;
}

.scene .car {
  position: absolute;
  inset: auto 12% 10%;
  width: 76%;
}

[dir='rtl'] .car {
  scale: -1 1;
}

#cars .car {
  margin-block-end: 12px;
  padding: 36px 24px 24px;
  background: #efe7d6;
}

#owners li {
  padding-block-start: 16px;
  border-block-start: 1px solid;
}
