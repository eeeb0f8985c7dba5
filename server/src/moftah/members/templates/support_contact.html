<p class="contact">
  {% if support_email %}
  <a dir="ltr" href="mailto:{{ support_email }}">{{ support_email }}</a>
  {% endif %} {% if support_phone %}
  <a dir="ltr" href="tel:{{ support_phone }}">{{ support_phone }}</a>
  {% endif %}
</p>
