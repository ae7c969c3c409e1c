import { html } from './html';

it('escapes markup in element content', () => {
  expect(html`<p>${'<script>&'}</p>`.markup).toBe('<p>&lt;script&gt;&amp;</p>');
});

it('escapes both kinds of quote in an attribute', () => {
  expect(html`<p title="${`"'`}"></p>`.markup).toBe('<p title="&quot;&#39;"></p>');
});

it('escapes the values of a nested template once', () => {
  expect(html`<p>${html`<b>${'&'}</b>`}</p>`.markup).toBe('<p><b>&amp;</b></p>');
});

it('escapes and joins the elements of an array', () => {
  expect(html`<p>${['<', '>']}</p>`.markup).toBe('<p>&lt;&gt;</p>');
});

it.each([false, null, undefined] as const)('renders %s as nothing', (value) => {
  expect(html`<p>${value}</p>`.markup).toBe('<p></p>');
});

it('renders the number 0', () => {
  expect(html`<p>${0}</p>`.markup).toBe('<p>0</p>');
});
