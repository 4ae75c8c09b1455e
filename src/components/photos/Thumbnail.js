import { radius } from '../../constants/spacing'
import IconTile from '../common/IconTile'
import ServerImage from './ServerImage'

/** A row's leading square: the image at `url`, a record's `photo`, or else `icon`. */
export default function Thumbnail({ photo, url, icon, tone, size = 48 }) {
  const imageUrl = photo?.status === 'ready' ? photo.thumbnailUrl : url
  if (!imageUrl && !photo?.localName) return <IconTile icon={icon} tone={tone} size={size} />
  const style = { width: size, height: size, borderRadius: radius.thumbnail }
  return <ServerImage url={imageUrl} localName={photo?.localName} style={style} />
}
