import { type ReactElement, useEffect, useEffectEvent, useRef } from "react"
import { useTranslation } from "react-i18next"

import { Cover } from "@/components/Cover"
import { Field } from "@/components/Field"
import { LIMITS } from "@/domain/limits"
import { usePhotoCapture } from "@/hooks/photos/usePhotoCapture"
import { useRootNavigation } from "@/hooks/useRootNavigation"
import { useServices } from "@/hooks/useServices"

import { PhotoCaptureView } from "./PhotoCaptureView"
import { AddPhotoTile, PHOTO_TILE_SIZE, PhotoTile, PhotoTileGrid } from "./PhotoTiles"

interface PhotoFieldProps {
  label?: string
  photoUrls: string[]
  maxCount?: number
  /** Offers the camera and the library as soon as the field appears. */
  opensOnMount?: boolean
  onChange(photoUrls: string[]): void
  /** True while photos are being resized and stored. A form saved then would lack them. */
  onBusyChange?(isBusy: boolean): void
}

export function PhotoField({
  label,
  photoUrls,
  maxCount = LIMITS.photoCount,
  opensOnMount = false,
  onChange,
  onBusyChange,
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation()
  const { media } = useServices()
  const navigation = useRootNavigation()
  const isFull = photoUrls.length >= maxCount

  // Photos arrive over several renders, and the user may remove one in between.
  const latestUrls = useRef(photoUrls)
  useEffect(() => {
    latestUrls.current = photoUrls
  }, [photoUrls])

  const capture = usePhotoCapture({
    maxCount: maxCount - photoUrls.length,
    maxDimension: LIMITS.photoDimension,
    async onImage({ uri }) {
      const url = await media.add(uri, "photo")
      latestUrls.current = [...latestUrls.current, url]
      onChange(latestUrls.current)
    },
  })

  const openOnMount = useEffectEvent(() => {
    if (opensOnMount && !isFull) capture.openSourceMenu()
  })
  useEffect(() => openOnMount(), [])
  useEffect(() => onBusyChange?.(capture.isBusy), [capture.isBusy, onBusyChange])

  return (
    <Field label={label} hint={isFull ? t("photos.limit", { count: maxCount }) : undefined}>
      <PhotoTileGrid>
        {photoUrls.map((photoUrl, index) => (
          <PhotoTile
            key={photoUrl}
            number={index + 1}
            label={t("common.viewPhoto", { number: index + 1, total: photoUrls.length })}
            onPress={() => navigation.navigate("PhotoViewer", { photoUrls, initialIndex: index })}
            onRemove={() => onChange(photoUrls.filter((url) => url !== photoUrl))}
          >
            <Cover title="" photoUrl={photoUrl} size={PHOTO_TILE_SIZE} />
          </PhotoTile>
        ))}
        {!isFull && <AddPhotoTile isBusy={capture.isBusy} onPress={capture.openSourceMenu} />}
      </PhotoTileGrid>
      <PhotoCaptureView capture={capture} />
    </Field>
  )
}
