/** Opens a WhatsApp chat with this E.164 number, with the text typed and ready to send. */
export const whatsAppLink = (phone: string, text?: string) =>
  `https://wa.me/${phone.replace(/\D/g, '')}${text ? `?text=${encodeURIComponent(text)}` : ''}`;
