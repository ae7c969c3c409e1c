import type { SourceImage } from '../../src/services/device/imageResizer';

const WIDTH = 1200;
const HEIGHT = 1600;

function createSampleImage(shapes: string): SourceImage {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="0 0 300 400">${shapes}</svg>`;
  return { uri: `data:image/svg+xml;base64,${btoa(svg)}`, width: WIDTH, height: HEIGHT };
}

export const CONDENSER_IMAGE = createSampleImage(`
  <rect width="300" height="400" fill="#A9CDE8"/>
  <rect y="250" width="300" height="150" fill="#8C8F8B"/>
  <rect x="45" y="302" width="210" height="14" fill="#5F625F"/>
  <rect x="55" y="120" width="190" height="184" rx="8" fill="#D8DBD6"/>
  <rect x="50" y="110" width="200" height="18" rx="6" fill="#4B5258"/>
  <path d="M130 142v150" stroke="#596168" stroke-width="126" stroke-dasharray="5 5"/>
  <rect x="203" y="146" width="32" height="42" fill="#FFFFFF"/>
  <path d="M245 262h55" stroke="#22262A" stroke-width="12"/>
  <path d="M245 282h55" stroke="#B8703A" stroke-width="4"/>`);

export const NAMEPLATE_IMAGE = createSampleImage(`
  <rect width="300" height="400" fill="#B9BDB8"/>
  <rect x="30" y="100" width="240" height="200" rx="6" fill="#F7F7F2" stroke="#4B5258" stroke-width="2"/>
  <g font-family="monospace" font-size="13" fill="#22262A">
    <text x="46" y="134" font-size="18" font-weight="bold">CONDENSING UNIT</text>
    <text x="46" y="172">MODEL CU-036-230</text>
    <text x="46" y="198">SERIAL 2419F07731</text>
    <text x="46" y="224">R-410A 6 LB 4 OZ</text>
    <text x="46" y="250">SUBCOOLING 10 F</text>
    <text x="46" y="276">208/230 V 1 PH 60 HZ</text>
  </g>`);
