import { PAGE } from './noteHtml';

export default function PagePreview({ html, width }) {
  const style = {
    ...PAGE,
    position: 'absolute',
    border: 0,
    transform: `scale(${width / PAGE.width})`,
    transformOrigin: '0 0',
  };
  return <iframe title="Preview of the note" srcDoc={html} style={style} />;
}
