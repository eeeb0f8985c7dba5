<!doctype html>
<html lang="{{ language }}" dir="{{ direction }}">
  <body style="margin: 0; padding: 24px 16px; background: #f8fafc">
    <div
      dir="{{ direction }}"
      style="max-width: 480px; margin: auto; padding: 24px; border: 1px solid #e2e8f0; border-radius: 12px; background: #ffffff; color: #1e293b; font: 15px/1.6 Tahoma, Arial, sans-serif"
    >
      <div style="color: #1e40af; font-size: 20px; font-weight: bold">{{ product_name }}</div>
      <h1 style="margin: 16px 0 8px; font-size: 18px">{{ subject }}</h1>
      {% for paragraph in paragraphs %}
      <p style="white-space: pre-line">{{ paragraph }}</p>
      {% endfor %} {% if code %}
      <div
        dir="ltr"
        style="padding: 16px; border-radius: 12px; background: #eff6ff; color: #1e40af; font-size: 28px; font-weight: bold; letter-spacing: 4px; text-align: center"
      >
        {{ code }}
      </div>
      {% endif %}
    </div>
  </body>
</html>
