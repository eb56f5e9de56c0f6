export function getPhotoPath(photoDirectory: string, photoId: string): string {
  return `${photoDirectory}/${photoId}.jpg`;
}

export function getThumbnailPath(photoDirectory: string, photoId: string): string {
  return `${photoDirectory}/${photoId}.thumbnail.jpg`;
}
