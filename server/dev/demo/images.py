"""Drawn images for the demo's firm logo and application documents."""

from io import BytesIO

from PIL import Image, ImageDraw


def encode_png(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, format="PNG")
    return output.getvalue()


def draw_firm_logo() -> bytes:
    image = Image.new("RGBA", (800, 800))
    canvas = ImageDraw.Draw(image)
    canvas.rounded_rectangle((0, 0, 799, 799), radius=160, fill="#0f766e")
    canvas.arc((170, 220, 630, 680), start=180, end=360, fill="white", width=100)
    canvas.rectangle((170, 450, 269, 630), fill="white")
    canvas.rectangle((531, 450, 630, 630), fill="white")
    canvas.polygon([(325, 170), (475, 170), (440, 350), (360, 350)], fill="#fbbf24")
    return encode_png(image)


def draw_license(*, full_name: str, license_no: str) -> bytes:
    image = Image.new("RGB", (1000, 630), "#f1f5f9")
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((0, 0, 1000, 130), fill="#1e3a8a")
    canvas.text((50, 40), "SAMPLE BROKER LICENSE", fill="white", font_size=48)
    canvas.rounded_rectangle((50, 190, 330, 560), radius=16, fill="#cbd5e1")
    canvas.ellipse((125, 260, 255, 390), fill="#64748b")
    canvas.pieslice((80, 410, 300, 710), start=180, end=360, fill="#64748b")
    for top, label, value in ((230, "Name", full_name), (390, "License number", license_no)):
        canvas.text((390, top), label, fill="#64748b", font_size=30)
        canvas.text((390, top + 44), value, fill="#1e293b", font_size=54)
    return encode_png(image)
