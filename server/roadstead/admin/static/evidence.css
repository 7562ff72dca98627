/* Photos, statements and chat messages. */

.photo {
  display: block;
  aspect-ratio: 3 / 2;
  overflow: hidden;
  border-radius: 12px;
  background: var(--page);
}

/* A reviewer needs the whole picture, so it is never cropped. */
.photo img {
  display: block;
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.photo.missing {
  display: grid;
  place-items: center;
  border: 1px dashed var(--field-border);
  color: var(--text-muted);
}

.photo-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(220px, 1fr));
  gap: 8px;
}

.photo-pair {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}

figcaption {
  margin-top: 4px;
}

.document {
  width: 100%;
  max-height: 70vh;
  border-radius: 12px;
  object-fit: contain;
}

.damage-record {
  display: flex;
  gap: 14px;
}

.damage-record .photo {
  flex: none;
  align-self: flex-start;
  width: 128px;
}

blockquote {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--page);
}

.chat {
  display: flex;
  flex-direction: column;
  gap: 8px;
}

.message {
  align-self: flex-start;
  max-width: 80%;
  padding: 8px 14px;
  border-radius: 16px 16px 16px 4px;
  background: var(--page);
}

.message.owner {
  align-self: flex-end;
  border-radius: 16px 16px 4px;
  background: var(--accent-tint);
}

.message .photo {
  width: 240px;
  margin: 4px 0;
}
